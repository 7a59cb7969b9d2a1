import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMe } from '../../api/me';
import { useStaff } from '../../api/staffContext';
import type { Permission } from '../../api/types';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { GroupLabel } from '../../components/SectionHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { formatCount } from '../../utils/text';
import { Screen } from '../common/Screen';
import { useScreenQuery } from '../common/screenQueries';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { MANAGER_DETAILS, PERMISSION_DESCRIPTIONS } from './permissionDescriptions';

const ALL_PERMISSIONS = Object.keys(PERMISSION_DESCRIPTIONS) as Permission[];

function PermissionRow({ permission }: { permission: Permission }): ReactNode {
  const { user, hasPermission } = useStaff();
  const { title, detail, icon, tone } = PERMISSION_DESCRIPTIONS[permission];
  const isGranted = hasPermission(permission);
  const managerDetail = user.role === 'staff' ? undefined : MANAGER_DETAILS[permission];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={isGranted ? tone : 'neutral'} />}
      title={title}
      titleColor={isGranted ? 'text' : 'secondary'}
      detail={isGranted ? (managerDetail ?? detail) : 'Not allowed'}
    />
  );
}

function PermissionGroup({
  title,
  permissions,
}: {
  title: string;
  permissions: Permission[];
}): ReactNode {
  if (permissions.length === 0) return null;
  return (
    <View>
      <GroupLabel title={title} />
      <RowGroup>
        {permissions.map((permission) => (
          <PermissionRow key={permission} permission={permission} />
        ))}
      </RowGroup>
    </View>
  );
}

function PermissionList(): ReactNode {
  const { hasPermission } = useStaff();
  useScreenQuery(useMe());
  const granted = ALL_PERMISSIONS.filter(hasPermission);
  const missing = ALL_PERMISSIONS.filter((permission) => !hasPermission(permission));
  return (
    <ScreenScrollView>
      {granted.length === 0 && (
        <Notice tone="info" icon="information-outline" title="You have no permissions yet" />
      )}
      <PermissionGroup title="You can" permissions={granted} />
      <PermissionGroup title="Ask your administrator if you need these" permissions={missing} />
    </ScreenScrollView>
  );
}

export function PermissionsScreen({ navigation }: StackScreenProps<'Permissions'>): ReactNode {
  const { user, club } = useStaff();
  const clubs = user.clubs.length > 1 ? formatCount(user.clubs.length, 'club') : club.name;
  return (
    <Screen
      header={
        <ScreenHeader
          title="What you can do"
          subtitle={`As ${user.role} at ${clubs}`}
          onBack={navigation.goBack}
        />
      }
    >
      <PermissionList />
    </Screen>
  );
}
