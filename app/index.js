import { registerApp } from './src/data/device/registerApp';
import { BuyerApp } from './src/presentation/BuyerApp';

registerApp(BuyerApp);
