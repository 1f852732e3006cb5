import Users from 'lucide-react-native/icons/users';
import type { SignInPromptProps } from '../auth/SignInPrompt';
import { messages } from './messages';

export const GUEST_PROMPT: SignInPromptProps = { icon: Users, ...messages.guest };
