import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/Card';
import { ColorPicker } from '@/components/ColorPicker';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import type { Account } from '@/lib/model';
import { usePlanner } from '@/lib/planner';
import { reportFailure } from '@/lib/toast';

import { RenameSheet } from './RenameSheet';

export function IdentitySection({ account }: { account: Account }): ReactElement {
  const planner = usePlanner();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <SectionHeader variant="overline" title="Label and color" />
      <ListCard>
        <ListRow
          icon={Pencil}
          label="Label"
          value={account.label}
          onPress={() => setIsRenaming(true)}
        />
        <View className="p-2">
          <ColorPicker
            value={account.color}
            onChange={(color) => void reportFailure(planner.accounts.setColor(account.id, color))}
          />
        </View>
      </ListCard>
      {isRenaming && <RenameSheet account={account} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
