import { CoopApp } from '@kwian/app/src/presentation/CoopApp';
import { mount } from './mount';

mount('coop', CoopApp);
