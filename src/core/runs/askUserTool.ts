import { z } from 'zod';
import type { SingleActionTool } from '../tools/Tool';

const inputSchema = z.object({
  question: z.string().min(1),
  choices: z.array(z.string()).max(6).optional(),
});

export const askUserTool: SingleActionTool<z.infer<typeof inputSchema>> = {
  name: 'ask_user',
  description:
    'Ask the user and wait for the answer; the page stays open. Offer choices when you can. Never ask for passwords, codes, card details or permission.',
  inputSchema,
  sideEffectLevel: 'none',
  describeStep: ({ question }) => ({
    action: 'tool',
    title: `Asked “${question}”`,
    activeTitle: 'Asking you a question',
  }),
  async execute({ question, choices = [] }, context) {
    const answer = await context.askQuestion({ text: question, choices });
    return { text: answer, summary: `You said “${answer}”` };
  },
};
