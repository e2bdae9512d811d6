import { renderHook } from '@testing-library/react-native';
import { settle } from '../../test/app.js';
import { device } from '../../test/device.js';
import { useModeration } from './useModeration.js';

jest.mock('./ProposalsProvider.js', () => ({ useServer: () => ({ api: null }) }));

test('a failed call is announced', async () => {
  renderHook(useModeration);
  await settle();
  expect(device.announced).toEqual(['This copy of the app was built without a server address']);
});
