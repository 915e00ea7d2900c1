import type {LinkingOptions, ParamListBase} from '@react-navigation/native';

/** Only a browser gives screens addresses. */
export const addressesOf: (
  names: string[],
) => LinkingOptions<ParamListBase> | undefined = () => undefined;
