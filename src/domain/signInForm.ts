import { z } from 'zod';
import { emailAddress } from './contact';

export const signInForm = z.object({
  workspace: z
    .string()
    .transform((code) => code.replace(/\s/g, '').toLowerCase())
    .pipe(z.string().min(1, 'Enter your workspace code')),
  email: emailAddress,
  password: z.string().min(1, 'Enter your password'),
});
export type SignInDetails = z.infer<typeof signInForm>;
