import { updateAccount, type Account } from '@shuttle/domain/contract/accounts';
import { router } from 'expo-router';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useApiMutation, useConfigQuery } from '../../api/queries';
import { useAccount } from '../../api/session';
import { Banner } from '../../ui/banner';
import { SectionHeading } from '../../ui/layout';
import { LinkRow, SwitchRow } from '../../ui/list-row';
import { SavedDataBanner } from '../../ui/query-state';
import { Screen, ScrollArea } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { NotificationSetting } from '../notices/notification-permission';
import { formatCard } from '../payments/format-card';
import { NameForm } from './name-form';
import { SessionActions } from './session-actions';

function ReminderSwitch({ account }: { account: Account }) {
  const update = useApiMutation(updateAccount, 'account');
  const pendingValue = update.isPending ? update.variables.body.reminders_enabled : undefined;
  return (
    <>
      <SwitchRow
        title="Reminders"
        detail="Before free cancellation closes, and when your van is 5 minutes away"
        isOn={pendingValue ?? account.reminders_enabled}
        onChange={(reminders_enabled) => update.mutate({ body: { reminders_enabled } })}
      />
      {update.error && <Banner tone="negative" title="Not saved" detail={update.error.message} />}
    </>
  );
}

function OperatorContact() {
  const {
    operator_name: name,
    operator_email: email,
    operator_phone: phone,
  } = useConfigQuery().data ?? {};
  if (!email && !phone) return null;
  return (
    <>
      <SectionHeading title={name ? `Contact ${name}` : 'Contact us'} />
      {phone ? (
        <LinkRow
          icon="phone"
          title="Call"
          detail={phone}
          onPress={() => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`)}
        />
      ) : null}
      {email ? (
        <LinkRow
          icon="mail"
          title="Email"
          detail={email}
          onPress={() => Linking.openURL(`mailto:${email}`)}
        />
      ) : null}
    </>
  );
}

export function ProfileScreen() {
  const account = useAccount();
  const config = useConfigQuery();
  const [isEditingName, setIsEditingName] = useState(false);
  if (!account) return null;
  const isRider = account.role === 'rider';

  return (
    <Screen kind={isRider ? 'tab' : 'pushed'} title="Profile">
      <SavedDataBanner query={config} />
      <ScrollArea>
        <LinkRow
          icon="profile"
          title={account.name ?? ''}
          detail={account.email}
          onPress={() => setIsEditingName(true)}
        />
        {isRider && (
          <>
            <LinkRow
              icon="card"
              title="Card"
              detail={account.card ? formatCard(account.card) : 'Add one to reserve seats'}
              onPress={() => router.push('/payment')}
            />
            <LinkRow icon="route" title="Route requests" onPress={() => router.push('/request')} />
          </>
        )}
        <SectionHeading title="Notifications" />
        <NotificationSetting />
        {isRider && <ReminderSwitch account={account} />}
        <OperatorContact />
        <SectionHeading title="Account" />
        <SessionActions />
      </ScrollArea>
      {isEditingName && (
        <Sheet title="Your name" onClose={() => setIsEditingName(false)}>
          <NameForm submitLabel="Save" onSaved={() => setIsEditingName(false)} />
        </Sheet>
      )}
    </Screen>
  );
}
