import { REPORT_TARGETS } from '@veteran-fitness/core/contract';
import { idParams, pageOf, pageQuery } from '@veteran-fitness/core/schemas/common';
import { authored } from '@veteran-fitness/core/schemas/community';
import {
  contentQuery,
  hiddenChange,
  memberQuery,
  reportDecision,
  reportGroup,
  staffAction,
  staffMember,
  suspendedChange,
} from '@veteran-fitness/core/schemas/staff';
import { noBody, type Feature } from '../../../platform/http/feature';
import { AUTHORED_TABLES } from '../../community/authored';
import { changeHidden, changeSuspended, decideReports, moderate } from './decisions';
import { listActions, listContent, listMembers } from './lists';
import { listOpenReports } from './open-reports';

const config = { access: 'moderator' } as const;

export const staffModeration: Feature = async (app, platform) => {
  const { db } = platform;

  app.get(
    '/staff/reports',
    { config, schema: { querystring: pageQuery, response: { 200: pageOf(reportGroup) } } },
    ({ query }) => listOpenReports(db, query),
  );

  app.post(
    '/staff/reports/:id/decision',
    { config, schema: { params: idParams, body: reportDecision, response: { 204: noBody } } },
    async ({ member, params, body }, reply) => {
      await moderate(platform, member.id, (desk) => decideReports(desk, params.id, body));
      return reply.code(204).send();
    },
  );

  for (const type of REPORT_TARGETS) {
    app.get(
      `/staff/${type}s`,
      { config, schema: { querystring: contentQuery, response: { 200: pageOf(authored) } } },
      ({ query }) => listContent(db, AUTHORED_TABLES[type], query),
    );

    app.patch(
      `/staff/${type}s/:id`,
      { config, schema: { params: idParams, body: hiddenChange, response: { 200: authored } } },
      ({ member, params, body }) =>
        moderate(platform, member.id, (desk) => changeHidden(desk, type, params.id, body.hidden)),
    );
  }

  app.get(
    '/staff/members',
    { config, schema: { querystring: memberQuery, response: { 200: pageOf(staffMember) } } },
    ({ query }) => listMembers(db, query),
  );

  app.patch(
    '/staff/members/:id',
    { config, schema: { params: idParams, body: suspendedChange, response: { 200: staffMember } } },
    ({ member, params, body }) =>
      moderate(platform, member.id, (desk) => changeSuspended(desk, params.id, body.suspended)),
  );

  app.get(
    '/staff/actions',
    { config, schema: { querystring: pageQuery, response: { 200: pageOf(staffAction) } } },
    ({ query }) => listActions(db, query),
  );
};
