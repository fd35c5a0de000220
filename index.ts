import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the release bundle is built');

registerApp(createDeviceServices(apiUrl));
