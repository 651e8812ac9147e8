import type { Block } from '@chef-hire/core/messages/schemas';
import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { PagedList } from '../data';
import { formatDateWithYear } from '../format';
import { Button, Card, EmptyState, Row, Screen, showErrorToast, TitleBlock } from '../ui';
import { deleteBlock, useBlocks } from './block-queries';

function BlockCard({ block }: { block: Block }): ReactNode {
  const mutation = useMutation({ mutationFn: deleteBlock, onError: showErrorToast });
  return (
    <Card>
      <Row>
        <TitleBlock
          title={block.name}
          subtitle={`Blocked ${formatDateWithYear(block.createdAt)}`}
        />
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${block.name}`}
          variant="secondary"
          size="small"
          isPending={mutation.isPending}
          onPress={() => mutation.mutate(block.id)}
        />
      </Row>
    </Card>
  );
}

export function BlockedScreen(): ReactNode {
  return (
    <Screen title="Blocked" isScrollable={false}>
      <PagedList
        query={useBlocks()}
        getKey={(block) => block.id}
        renderItem={(block) => <BlockCard key={block.id} block={block} />}
        empty={
          <EmptyState
            icon={Ban}
            title="You haven't blocked anyone"
            message="To block someone, open an order or booking that you have with them."
          />
        }
      />
    </Screen>
  );
}
