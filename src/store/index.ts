import { deviceStorage } from '@/services/device/deviceStorage';
import { newId } from '@/services/device/ids';

import { buildStore } from './buildStore';

export const useStore = buildStore(deviceStorage, newId);
