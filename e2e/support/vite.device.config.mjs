// A browser build for tests alone. It takes the phone's adapters and their libraries in place of
// the web twins, over stand-ins for the native modules.
import path from 'node:path';
import {mergeConfig} from 'vite';
import appConfig from '../../apps/mobile/vite.config.mjs';

const PHONE_CODE =
  /src\/lib\/(health|reminders|whatsapp)|@notifee|react-native-health-connect/;

const phoneAdapters = {
  name: 'phone-adapters',
  enforce: 'pre',
  resolveId: {
    filter: {
      id: /^react-native(-web$|\/)|health|reminders|whatsapp|Notifee|^\.$/,
    },
    async handler(source, importer) {
      if (PHONE_CODE.test(importer)) {
        if (source === 'react-native-web')
          return path.join(import.meta.dirname, 'reactNativeOnDevice.ts');
        if (source.endsWith('emitter/EventEmitter'))
          source =
            'react-native-web/dist/vendor/react-native/vendor/emitter/EventEmitter';
      }
      const found = await this.resolve(source, importer);
      return found && PHONE_CODE.test(found.id)
        ? found.id.replace('.web.', '.')
        : found;
    },
  },
};

export default mergeConfig(appConfig, {
  plugins: [phoneAdapters],
  build: {outDir: `${appConfig.build.outDir}-device`},
});
