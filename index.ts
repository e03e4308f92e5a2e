import { createDeviceServices } from '@/device/create-device-services';
import { registerApp } from '@/register-app';

void registerApp(createDeviceServices());
