import { WelcomeScreen } from './WelcomeScreen';

export const visitorScreens = { Welcome: WelcomeScreen };
