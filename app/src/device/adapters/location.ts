import type { Fix } from '@rotalight/core/attendance/fence';
import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import type { Location } from '../types';

const FIX_OPTIONS = {
  accuracy: { android: 'high', ios: 'best' },
  timeout: 15_000,
  // A second try must not be handed the first try's poor fix again.
  maximumAge: 0,
  // Use GPS alone when the worker turns down Google's location accuracy.
  forceRequestLocation: true,
} as const;

async function requestOnAndroid() {
  // Android ignores a request for the precise position alone.
  const answers = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(answers).includes('granted');
}

async function requestOnIos() {
  return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
}

function toFix({ coords, mocked }: GeoPosition): Fix | null {
  // iOS marks coordinates that aren't valid with a negative accuracy.
  if (coords.accuracy < 0) return null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    mocked,
  };
}

export const location: Location = {
  requestPermission: () =>
    Platform.OS === 'android' ? requestOnAndroid() : requestOnIos(),
  getFix: () =>
    new Promise(resolve =>
      Geolocation.getCurrentPosition(
        position => resolve(toFix(position)),
        () => resolve(null),
        FIX_OPTIONS,
      ),
    ),
};
