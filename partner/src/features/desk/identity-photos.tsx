import type { ChefCase } from '@chef-hire/core/operations/chef-cases';
import { ChefAvatar, ZoomablePhoto } from '@chef-hire/kit/photos';
import { Card, Row, Stack, Text } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { ChefStatusBadge } from './chef-status-badge';

function IdentityPhoto({ label, photoId }: { label: string; photoId: string | null }): ReactNode {
  return (
    <Stack gap={4} grow>
      <Text bold>{label}</Text>
      {photoId === null ? (
        <Text size="small" color="muted">
          Not on file
        </Text>
      ) : (
        <ZoomablePhoto photoId={photoId} label={label} size="full" fit="contain" />
      )}
    </Stack>
  );
}

/** The chef's status, and the three photos to compare for as long as the ID and selfie are kept. */
export function IdentityPhotos({ chef }: { chef: ChefCase }): ReactNode {
  if (chef.idPhotoId === null && chef.selfiePhotoId === null) {
    return (
      <Card>
        <Row gap={12}>
          <ChefAvatar chef={chef} size={64} />
          <Stack gap={4} grow>
            <ChefStatusBadge chef={chef} />
            <Text size="small" color="muted">
              No ID or selfie is on file.
            </Text>
          </Stack>
        </Row>
      </Card>
    );
  }
  return (
    <>
      <ChefStatusBadge chef={chef} />
      <Row align="flex-start">
        <IdentityPhoto label="Photo ID" photoId={chef.idPhotoId} />
        <IdentityPhoto label="Selfie" photoId={chef.selfiePhotoId} />
        <IdentityPhoto label="Portrait" photoId={chef.portraitPhotoId} />
      </Row>
    </>
  );
}
