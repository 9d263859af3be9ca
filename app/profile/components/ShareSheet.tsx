import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  api,
  useDisablePublicLinkMutation,
  useEnablePublicLinkMutation,
  type OwnProfile,
} from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconAction } from '@/components/IconAction';
import { LoadFailure } from '@/components/LoadFailure';
import { RequestSheet } from '@/components/RequestSheet';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { qrCodeColors, type ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useDevice } from '@/device/DeviceContext';
import { useShareLink } from '@/hooks/useShareLink';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { useAppDispatch } from '@/store/hooks';
import { isolateName } from '@/utils/names';
import { notifySuccess } from '@/utils/toast';

const QR_CODE_SIZE = 180;
const QR_CODE_MARGIN = 20;

type ShareSheetProps = { profile: OwnProfile; onClose: () => void };

/** Updates the cached profile before its refetch, which can be slow or fail. */
function setPublicUrl(publicUrl: string | undefined) {
  return api.util.updateQueryData('getOwnProfile', undefined, (profile) => {
    profile.publicUrl = publicUrl;
  });
}

/** Shows the public link, and turns it on if it is off. Mount it to open it. */
export function ShareSheet({ profile, onClose }: ShareSheetProps) {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isInitiallyOff] = useState(!profile.publicUrl);
  const [enableLink, enabling] = useEnablePublicLinkMutation();
  const [disableLink] = useDisablePublicLinkMutation();
  const url = profile.publicUrl ?? enabling.data?.url;
  const isEnabling = enabling.isLoading || (isInitiallyOff && enabling.isUninitialized);

  const createLink = useCallback(async () => {
    const { data: link } = await enableLink();
    if (link) dispatch(setPublicUrl(link.url));
  }, [dispatch, enableLink]);

  useEffect(() => {
    if (isInitiallyOff) void createLink();
  }, [createLink, isInitiallyOff]);

  function renderContent() {
    if (url) {
      const name = profile.driver.displayName;
      return <LinkDetails url={url} name={name} onTurnOff={() => setIsConfirming(true)} />;
    }
    if (isEnabling) return <LinkSkeleton />;
    if (enabling.error) return <LoadFailure error={enabling.error} onRetry={createLink} />;
    return (
      <EmptyState
        icon="link-variant-off"
        title="Your link is off"
        message="Turn it on to get a new link and QR code."
        action={{ label: 'Turn on', requiresConnection: true, onPress: createLink }}
      />
    );
  }

  return (
    <>
      <Sheet
        isOpen={!isConfirming}
        title="Share your profile"
        message="Anyone with the link can see it. Your licence number and contact details stay private."
        onClose={onClose}
      >
        {renderContent()}
      </Sheet>
      <RequestSheet
        isOpen={isConfirming}
        title="Turn this link off?"
        message="The link and its QR code stop working for everyone. If you share again, you get a new link."
        confirmLabel="Turn off"
        sendRequest={() => disableLink()}
        successMessage="Your link is off"
        onSuccess={() => dispatch(setPublicUrl(undefined))}
        onClose={onClose}
      />
    </>
  );
}

type LinkDetailsProps = { url: string; name: string; onTurnOff: () => void };

function LinkDetails({ url, name, onTurnOff }: LinkDetailsProps) {
  const styles = useThemedStyles(createStyles);
  const { clipboard } = useDevice();
  const shareLink = useShareLink();

  async function copyLink() {
    await clipboard.copyText(url);
    notifySuccess('Link copied');
  }

  return (
    <>
      <View accessible role="img" aria-label="QR code of your link" style={styles.qrCode}>
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          color={qrCodeColors.foreground}
          backgroundColor={qrCodeColors.background}
        />
      </View>
      <View style={styles.link}>
        <AppText
          variant="secondary"
          selectable
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.linkText}
        >
          {url.replace(/^https?:\/\//, '')}
        </AppText>
        <IconAction icon="content-copy" label="Copy link" color="primary" onPress={copyLink} />
      </View>
      <Button
        label="Share link"
        icon="share-variant-outline"
        onPress={() =>
          shareLink({ url, message: `${isolateName(name)}'s driver profile on Highbeam` })
        }
      />
      <Button label="Turn this link off" variant="text" color="textSecondary" onPress={onTurnOff} />
    </>
  );
}

function LinkSkeleton() {
  const styles = useThemedStyles(createStyles);
  const size = QR_CODE_SIZE + 2 * QR_CODE_MARGIN;

  return (
    <View role="progressbar" aria-label="Creating your link" style={styles.skeleton}>
      <Skeleton width={size} height={size} radius={radii.card} />
      <Skeleton width="100%" height={sizes.touchTarget} radius={radii.card} />
      <Skeleton width="100%" height={sizes.button} radius={radii.button} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    qrCode: {
      alignSelf: 'center',
      padding: QR_CODE_MARGIN,
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: colors.border,
      backgroundColor: qrCodeColors.background,
    },
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.surfaceMuted,
    },
    linkText: { flex: 1, paddingVertical: spacing.sm },
    skeleton: { alignItems: 'center', gap: spacing.md },
  });
