import { Linking } from 'react-native';

import { showErrorToast } from '../../components/toast';

const FAILURE_TITLES = {
  tel: 'This device can’t make calls',
  sms: 'This device can’t send texts',
  mailto: 'This device has no mail app',
};

/** Opens the phone, messages or mail app with `address` as the recipient. */
export function openContactLink(scheme: keyof typeof FAILURE_TITLES, address: string): void {
  const recipient =
    scheme === 'mailto'
      ? encodeURIComponent(address).replace('%40', '@')
      : address.replace(/[^\d+]/g, '');
  Linking.openURL(`${scheme}:${recipient}`).catch(() =>
    showErrorToast({ title: FAILURE_TITLES[scheme], detail: address }),
  );
}
