export { LaunchScreen } from './screens/LaunchScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
