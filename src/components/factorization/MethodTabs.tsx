import type { ReactNode } from 'react';

import { type Segment, Segments } from '@/components/shared/controls/Segments';
import type { FactorMethod } from '@/services/teaching/factorStory';

const TABS: Segment<FactorMethod>[] = [
  { value: 'tree', label: 'Factor tree', testID: 'tab-tree' },
  { value: 'ladder', label: 'Division', testID: 'tab-division' },
];

interface MethodTabsProps {
  value: FactorMethod;
  onChange: (method: FactorMethod) => void;
}

export function MethodTabs(props: MethodTabsProps): ReactNode {
  return <Segments label="Method" segments={TABS} {...props} />;
}
