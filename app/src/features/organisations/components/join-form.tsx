import { accountEndpoints, type Role } from '@resource-booking/domain/accounts.contract';
import { codeField } from '@resource-booking/domain/organisations.contract';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { FieldPanel } from '@/components/content/card';
import { EitherOr } from '@/components/controls/chip';
import { SubmitBlock } from '@/components/forms/editor';
import { LabelledField } from '@/components/forms/field';
import { FormText } from '@/components/forms/text-field';
import { Txt } from '@/components/base/txt';
import type { JoiningRoutes } from '@/core/route-types';
import { ROLE_NAMES } from '@/core/wording';
import { useStack } from '@/hooks/use-stack';
import { useWriteForm } from '@/hooks/use-write-form';
import { useMe } from '@/store/account.store';
import { renameMe } from '@/features/accounts/api/accounts.api';
import { joinOrganisation } from '../api/organisations.api';

const ROLES = {
  consumer: {
    hint: 'You book slots.',
    codeHint: 'Your manager has it.',
    otherWay: 'Find a public organisation',
    screen: 'PublicOrganisations',
  },
  manager: {
    hint: 'You set up resources and see every booking.',
    codeHint: 'A manager who is already there confirms you.',
    otherWay: 'Create an organisation',
    screen: 'OrgCreate',
  },
} as const;

const ROLE_CHOICES = (['consumer', 'manager'] as const).map((value) => ({ value, label: ROLE_NAMES[value] }));

const optionalName = z
  .string()
  .transform((name) => name.trim() || undefined)
  .pipe(accountEndpoints.editMe.body.shape.displayName.optional());

export function JoinForm(): ReactElement {
  const me = useMe();
  const stack = useStack<JoiningRoutes>();
  const [role, setRole] = useState<Role>('consumer');
  const { hint, codeHint, otherWay, screen } = ROLES[role];

  // The name is saved on the way to whichever the user chooses next.
  const name = useWriteForm({
    schema: z.object({ displayName: optionalName }),
    values: { displayName: '' },
    send: async ({ displayName }) => {
      if (displayName && displayName !== me.displayName) await renameMe(displayName);
    },
  });
  const code = useWriteForm({
    schema: z.object({ code: codeField }),
    values: { code: '' },
    send: (input) => joinOrganisation({ ...input, role }),
    refusalFields: { unknown_code: 'code' },
  });
  const join = (): void => name.submitThen(code.submit);

  return (
    <FieldPanel>
      <FormText
        control={name.control}
        name="displayName"
        label="Display name (optional)"
        icon="person-outline"
        placeholder={me.displayName}
        autoComplete="name"
      />
      <Callout text={name.problem} />
      <LabelledField label="Your role" hint={hint}>
        <EitherOr label="Your role" choices={ROLE_CHOICES} value={role} onChange={setRole} />
      </LabelledField>
      <FormText
        control={code.control}
        name="code"
        label="Organisation code"
        icon="key-outline"
        hint={codeHint}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={join}
      />
      <SubmitBlock form={{ ...code, submit: join, isSaving: name.isSaving || code.isSaving }} label="Join" />
      <Txt as="small" colour="muted" centred>
        or
      </Txt>
      <Button
        writes
        look="quiet"
        label={otherWay}
        onPress={() => name.submitThen(() => stack.navigate(screen))}
      />
    </FieldPanel>
  );
}
