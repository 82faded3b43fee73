import { BuyerApp } from '@kwian/app/src/presentation/BuyerApp';
import { mount } from './mount';

mount('buyer', BuyerApp);
