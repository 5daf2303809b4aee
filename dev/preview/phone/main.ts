import { mountPhone } from './mountPhone';

mountPhone();
