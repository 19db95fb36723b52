import { deviceStorage } from '@/services/device/deviceStorage';
import { newId } from '@/services/device/ids';
import { onOtherTabWrite } from '@/services/device/otherTabs';

import { buildStore } from './buildStore';

export const useStore = buildStore(deviceStorage, newId);

onOtherTabWrite(useStore.getState().load);
