// The browser preview's entry point: the phone app, with stand-ins for the native services.
import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import App from '../App';
import { createBrowserServices } from './browser/createBrowserServices';
import { emulatePhoneTouches } from './browser/emulatePhoneTouches';

emulatePhoneTouches();

void createBrowserServices().then(services => {
  // react-native-web resolves start and end styles from the `dir` prop.
  const rootProps = { dir: services.getLocale().direction, style: { flex: 1 } };
  registerRootComponent(() => (
    <View {...rootProps}>
      <App services={services} />
    </View>
  ));
});
