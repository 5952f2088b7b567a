import { displayNameField, roleSchema } from '@resource-booking/domain/contract/accounts.contract';
import { codeField } from '@resource-booking/domain/contract/organisations.contract';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { Txt } from '@/components/base/txt';
import { FieldPanel } from '@/components/content/card';
import { Button } from '@/components/controls/button';
import { EitherOr } from '@/components/controls/chip';
import { WriteStatus } from '@/components/feedback/write-status';
import { SubmitBlock } from '@/components/forms/editor';
import { LabelledField } from '@/components/forms/field';
import { FormText } from '@/components/forms/text-field';
import type { JoiningRoutes } from '@/core/route-types';
import { ROLE_NAMES } from '@/core/wording';
import { renameMe } from '@/features/accounts/api/accounts.api';
import { useStack } from '@/hooks/use-stack';
import { useSubmitForm } from '@/hooks/use-submit-form';
import { useMe } from '@/store/account.store';
import { joinOrganisation } from '../api/organisations.api';
import { JOINING, MANAGERS_SEE } from '../lib/joining-text';

const ROLES = {
  consumer: {
    hint: 'You book slots.',
    codeHint: `The organisation hands it out. ${MANAGERS_SEE}`,
    otherWay: 'Find a public organisation',
    screen: 'PublicOrganisations',
  },
  manager: {
    hint: 'You set up resources and see every booking.',
    codeHint: `Someone who manages it confirms you. ${MANAGERS_SEE}`,
    otherWay: 'Create an organisation',
    screen: 'OrgCreate',
  },
} as const;

const UNCHOSEN_HINT = 'A consumer books slots. A manager creates or runs an organisation.';
const ROLE_CHOICES = (['consumer', 'manager'] as const).map((value) => ({ value, label: ROLE_NAMES[value] }));
const ASKING = { doing: 'Asking to join', done: 'You have asked to join' };

const nameSchema = z.object({ displayName: displayNameField });
const joinSchema = z.object({ role: z.string().pipe(roleSchema), code: codeField });

export function JoinForm({ invitedCode }: { invitedCode: string }): ReactElement {
  const me = useMe();
  const stack = useStack<JoiningRoutes>();
  const name = useSubmitForm({
    name: 'Display name',
    schema: nameSchema,
    values: { displayName: '' },
    send: ({ displayName }, call) => renameMe(displayName, call),
    wording: { doing: 'Saving the name', done: 'Name saved' },
    doneText: () => null,
  });
  const joining = useSubmitForm({
    name: 'joining',
    schema: joinSchema,
    values: { role: '', code: invitedCode },
    send: joinOrganisation,
    wording: ({ role }) => (role === 'manager' ? ASKING : JOINING),
    doneText: () => null,
    refusalFields: { unknown_code: 'code' },
  });

  // The name is saved on the way to whichever the user chooses next.
  const withName = (next: () => void): void =>
    ['', me.displayName].includes(name.draft.displayName.trim()) ? next() : name.submitThen(next);
  const join = (): void => withName(joining.submit);
  const role = roleSchema.safeParse(joining.draft.role).data;
  const chosen = role && ROLES[role];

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
      <WriteStatus write={name} />
      <Controller
        control={joining.control}
        name="role"
        render={({ field, fieldState }) => (
          <LabelledField
            label="Your role"
            hint={chosen?.hint ?? UNCHOSEN_HINT}
            error={fieldState.error?.message}
          >
            <EitherOr
              label="Your role"
              choices={ROLE_CHOICES}
              value={field.value}
              onChange={field.onChange}
            />
          </LabelledField>
        )}
      />
      <FormText
        control={joining.control}
        name="code"
        label="Organisation code"
        icon="key-outline"
        hint={(chosen ?? ROLES.consumer).codeHint}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={join}
      />
      <SubmitBlock form={{ ...joining, submit: join, isBusy: name.isBusy || joining.isBusy }} label="Join" />
      {chosen && (
        <>
          <Txt as="small" colour="muted" centred>
            or
          </Txt>
          <Button
            writes
            look="quiet"
            label={chosen.otherWay}
            disabled={joining.isBusy}
            onPress={() => withName(() => stack.navigate(chosen.screen))}
          />
        </>
      )}
    </FieldPanel>
  );
}
