import Chat from '@mui/icons-material/ChatOutlined';
import Comment from '@mui/icons-material/ModeCommentOutlined';
import Exercise from '@mui/icons-material/AccessibilityNewOutlined';
import Flag from '@mui/icons-material/FlagOutlined';
import Grid from '@mui/icons-material/GridViewOutlined';
import History from '@mui/icons-material/HistoryOutlined';
import People from '@mui/icons-material/PeopleOutlined';
import Post from '@mui/icons-material/ArticleOutlined';
import Steps from '@mui/icons-material/FormatListNumberedOutlined';
import type { ComponentType } from 'react';
import type { StaffRole } from '../api/account';
import { CoveragePage } from '../coverage/CoveragePage';
import { ExerciseList } from '../exercises/ExerciseList';
import { ExerciseCreate, ExerciseEdit } from '../exercises/ExercisePages';
import { ActionList } from '../moderation/ActionList';
import { CommentList, MessageList, PostList } from '../moderation/ContentList';
import { MemberList } from '../moderation/MemberList';
import { ReportList } from '../moderation/ReportList';
import { RoutineList } from '../routines/RoutineList';
import { RoutineCreate, RoutineEdit } from '../routines/RoutinePages';

interface Section {
  /** Its address here, and under /staff on the server. */
  name: string;
  label: string;
  icon: ComponentType;
  list: ComponentType;
  create?: ComponentType;
  edit?: ComponentType;
}

/** Each role's menu. The first section opens after sign-in. */
export const SECTIONS: Record<StaffRole, Section[]> = {
  curator: [
    {
      name: 'exercises',
      label: 'Exercises',
      icon: Exercise,
      list: ExerciseList,
      create: ExerciseCreate,
      edit: ExerciseEdit,
    },
    {
      name: 'routines',
      label: 'Routines',
      icon: Steps,
      list: RoutineList,
      create: RoutineCreate,
      edit: RoutineEdit,
    },
    { name: 'coverage', label: 'Coverage', icon: Grid, list: CoveragePage },
  ],
  moderator: [
    { name: 'reports', label: 'Reports', icon: Flag, list: ReportList },
    { name: 'posts', label: 'Posts', icon: Post, list: PostList },
    { name: 'comments', label: 'Comments', icon: Comment, list: CommentList },
    { name: 'messages', label: 'Chat', icon: Chat, list: MessageList },
    { name: 'members', label: 'Members', icon: People, list: MemberList },
    { name: 'actions', label: 'Record', icon: History, list: ActionList },
  ],
};
