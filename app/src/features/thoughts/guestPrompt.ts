import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { SignInPromptProps } from '../auth/SignInPrompt';
import { messages } from './messages';

export const GUEST_PROMPT: SignInPromptProps = { icon: MessagesSquare, ...messages.guest };
