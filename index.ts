import { startApp } from './src/app/startApp';
import { createDevicePlatform } from './src/platform/createDevicePlatform';

startApp(createDevicePlatform());
