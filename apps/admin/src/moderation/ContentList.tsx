import type { Authored } from '@veteran-fitness/core/schemas/community';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { Badge } from '../shared/Badge';
import { YesNoFilter } from '../shared/Filters';
import { PageHeading } from '../shared/PageHeading';
import { GrowingList, PlainTable } from './GrowingList';
import { ToggleButton } from './ToggleButton';
import { AS_WRITTEN, timeLabel } from './words';

const Column = DataTable.Col<Authored>;

function ContentList({ title }: { title: string }): ReactElement {
  return (
    <>
      <PageHeading
        title={title}
        about="Newest first. What you hide disappears for everyone but its author."
      />
      <GrowingList
        filters={<YesNoFilter source="hidden" label="Hidden" />}
        whenEmpty="Members have written none yet."
      >
        <PlainTable>
          <Column label="Text" render={({ body }) => body} sx={{ ...AS_WRITTEN, width: '40%' }} />
          <Column label="Author" render={({ author_name }) => author_name} sx={AS_WRITTEN} />
          <Column
            label="Written"
            render={({ created_at }) => timeLabel(created_at)}
            sx={{ whiteSpace: 'nowrap' }}
          />
          <Column
            label="Status"
            render={({ hidden }) => (hidden ? <Badge tone="warning" label="Hidden" /> : 'Visible')}
          />
          <Column label="Action" render={() => <ToggleButton flag="hidden" />} />
        </PlainTable>
      </GrowingList>
    </>
  );
}

export const PostList = (): ReactElement => <ContentList title="Posts" />;
export const CommentList = (): ReactElement => <ContentList title="Comments" />;
export const MessageList = (): ReactElement => <ContentList title="Chat" />;
