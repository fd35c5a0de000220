import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/deviceServices';

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} must be set when the release bundle is built`);
  return value;
}

// Expo inlines a variable only where it is written out as `process.env.NAME`.
registerApp(
  createDeviceServices(requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL), {
    termsUrl: requireSetting('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
    privacyUrl: requireSetting('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
    supportEmail: requireSetting('EXPO_PUBLIC_SUPPORT_EMAIL', process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
  }),
);
