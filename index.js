// uuid and the storage key need `crypto`, which React Native lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { registerBackgroundWork } from './src/services/startDutyServices';
import { startApp } from './src/startApp';

registerBackgroundWork();
// Here as well as in App, because Android can run this file with no screen.
startApp().catch(console.error);

AppRegistry.registerComponent(name, () => App);
