import { registerApp } from './src/data/device/registerApp';
import { CoopApp } from './src/presentation/CoopApp';

registerApp(CoopApp);
