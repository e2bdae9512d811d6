import { renderHook } from '@testing-library/react-native';
import { setClock } from '../../test/app.js';
import { device, setAppState } from '../../test/device.js';
import { useToday } from './useToday.js';

test('the date follows a new time zone, though the engine keeps its old offset', async () => {
  setClock('2027-01-10T10:30:00Z');
  const { result } = renderHook(useToday);
  device.timeZone = 'Pacific/Kiritimati';
  await setAppState('active');
  expect(result.current).toBe('2027-01-11');
  device.timeZone = 'Pacific/Pago_Pago';
  await setAppState('active');
  expect(result.current).toBe('2027-01-09');
});
