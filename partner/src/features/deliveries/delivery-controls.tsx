import {
  COURIER_NOTICE_TEXTS,
  COURIER_NOTICES,
  type CourierNotice,
} from '@chef-hire/core/messages/schemas';
import { createId } from '@chef-hire/kit/data';
import {
  Chip,
  ChipRow,
  Divider,
  Field,
  showErrorToast,
  showToast,
  SwitchRow,
} from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { sendCourierNotice } from './delivery-queries';
import { usePositionSharingStore } from './position-sharing';

function NoticeChip({ orderId, notice }: { orderId: string; notice: CourierNotice }): ReactNode {
  // The id changes only after a success, so that a retry or a double tap sends one notice.
  const [noticeId, setNoticeId] = useState(createId);
  const mutation = useMutation({
    mutationFn: () => sendCourierNotice(orderId, { id: noticeId, notice }),
    onError: showErrorToast,
    onSuccess() {
      setNoticeId(createId());
      showToast('Sent to the customer.');
    },
  });
  return (
    <Chip
      label={COURIER_NOTICE_TEXTS[notice]}
      icon={mutation.isSuccess ? Check : undefined}
      onPress={() => mutation.mutate()}
    />
  );
}

function PositionSwitch(): ReactNode {
  const { isEnabled, isUnavailable } = usePositionSharingStore();
  return (
    <SwitchRow
      label="Share my position"
      hint="Only while this app is open."
      error={
        isEnabled && isUnavailable
          ? "We can't get your position. Allow location in your settings, then turn this off and on."
          : undefined
      }
      value={isEnabled}
      onChange={(value) =>
        usePositionSharingStore.setState({ isEnabled: value, isUnavailable: false })
      }
    />
  );
}

export function DeliveryControls({ orderId }: { orderId: string }): ReactNode {
  return (
    <>
      <Divider />
      <Field label="Tell the customer">
        <ChipRow>
          {COURIER_NOTICES.map((notice) => (
            <NoticeChip key={notice} orderId={orderId} notice={notice} />
          ))}
        </ChipRow>
      </Field>
      <PositionSwitch />
    </>
  );
}
