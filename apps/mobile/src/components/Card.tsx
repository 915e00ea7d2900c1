import {View, type ViewProps} from 'react-native';
import {Heading} from './Text';

interface Props extends ViewProps {
  title?: string;
  /** The screen's leading card. */
  main?: boolean;
}

export function Card({title, main, className = '', children, ...rest}: Props) {
  return (
    <View
      {...rest}
      className={`gap-2.5 bg-card p-4 ${main ? 'rounded-main' : 'rounded-card'} ${className}`}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}
