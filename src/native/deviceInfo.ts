import { Platform } from 'react-native';
import {
  getBrand,
  getDeviceId,
  getModel,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { DeviceInfo } from '../types/services';

function readModelName(): string {
  const model = getModel();
  if (Platform.OS === 'ios') {
    // The library calls every model that is newer than its table "iPhone".
    return `${model} (${getDeviceId()})`;
  }
  const brand = getBrand();
  return model.toLowerCase().startsWith(brand.toLowerCase())
    ? model
    : `${brand.charAt(0).toUpperCase()}${brand.slice(1)} ${model}`;
}

export function readDeviceInfo(): DeviceInfo {
  return {
    model: readModelName(),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    osVersion: getSystemVersion(),
    appVersion: getVersion(),
    languageCodes: getLocales().map(locale => locale.languageCode),
  };
}
