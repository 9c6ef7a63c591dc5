import { listCaptures, readText } from '../support/projectFiles';

const SENSORS = 'node_modules/react-native-sensors';
const GEOLOCATION = 'node_modules/react-native-geolocation-service';
const IOS_SENSOR_PATHS = ['Accelerometer', 'Gyroscope', 'Magnetometer', 'Barometer'].map(
  name => `${SENSORS}/ios/RNSensors${name}.m`,
);

it.each([
  ...IOS_SENSOR_PATHS,
  `${SENSORS}/android/src/main/java/com/sensors/RNSensor.java`,
  `${GEOLOCATION}/android/src/main/java/com/agontuk/RNFusedLocation/LocationUtils.java`,
  `${GEOLOCATION}/ios/LocationUtils.swift`,
])('%s emits the uptimeMs that the adapters read', filePath => {
  expect(readText(filePath)).toContain('"uptimeMs"');
});

it.each(IOS_SENSOR_PATHS)('%s stops the Core Motion service that it starts', filePath => {
  const source = readText(filePath);

  const startedServices = new Set(listCaptures(source, /self->\w+ start(\w+?)Updates/g));

  expect([...startedServices]).toEqual([source.match(/self->\w+ stop(\w+)Updates/)![1]]);
});

it('uses no jcenter repository, which Gradle 9 has removed', () => {
  expect(readText(`${SENSORS}/android/build.gradle`)).not.toContain('jcenter');
});
