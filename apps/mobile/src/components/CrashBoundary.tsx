import Sprout from 'lucide-react-native/icons/sprout';
import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {reportCrash} from '#/hooks/crashes';
import {EmptyState} from './Notice';

function WayBack({onPress}: {onPress: () => void}) {
  const {t} = useTranslation('reports');
  return (
    <EmptyState
      icon={Sprout}
      title={t('crash.title')}
      message={t('crash.message')}
      action={{label: t('crash.action'), onPress}}
    />
  );
}

/** Catches a screen that fails to render. Going back starts its children afresh. */
export class CrashBoundary extends Component<{children: ReactNode}> {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  componentDidCatch(error: Error) {
    reportCrash(error);
  }

  render() {
    return this.state.crashed ? (
      <WayBack onPress={() => this.setState({crashed: false})} />
    ) : (
      this.props.children
    );
  }
}
