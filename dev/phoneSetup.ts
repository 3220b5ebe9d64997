import { createFakeWeather } from './fakeWeather';
import type { Dependencies } from '../src/services/dependencies';
import { deviceDependencies } from '../src/services/deviceDependencies';

const weatherProvider = createFakeWeather();

export const dependencies: Dependencies = { ...deviceDependencies, weatherProvider };
export const controls = [weatherProvider.control];
