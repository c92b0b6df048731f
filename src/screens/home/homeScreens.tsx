import { defineScreen, SHEET_OPTIONS } from '../navigation/routes';
import { HomeEditScreen } from './HomeEditScreen';
import { WeatherPlaceScreen } from './WeatherPlaceScreen';

declare module '../navigation/routes' {
  interface StackParams {
    HomeEdit: undefined;
    WeatherPlace: undefined;
  }
}

export const homeScreens = [
  defineScreen('HomeEdit', HomeEditScreen, { animation: 'fade' }),
  defineScreen('WeatherPlace', WeatherPlaceScreen, SHEET_OPTIONS),
];
