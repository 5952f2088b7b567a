import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useAccount } from '@/store/account.store';
import { keptAs } from '@/store/kept';

interface Invitation {
  code: string;
}

/** The code of the link that was opened, kept through Register and a restart until its holder has joined. */
export const useInvitation = create<Invitation>()(
  persist(() => ({ code: '' }), { ...keptAs<Invitation>('invitation'), skipHydration: false }),
);

useAccount.subscribe(({ me }) => {
  if (me?.organisation && useInvitation.getState().code) useInvitation.setState({ code: '' });
});
