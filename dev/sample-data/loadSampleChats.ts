import { firstValueFrom } from 'rxjs';
import type { Services } from '../../src/core/services/Services';

const SAMPLE_CHATS = [
  {
    title: 'Rename holiday photos',
    question: 'Write a script that numbers my holiday photos',
    reasoning: 'Sorting by name keeps the camera’s order. Padding keeps 10 after 9.',
    reply:
      'This numbers every photo in the `photos` folder:\n\n```python\nfrom pathlib import Path\n\n# Sorted, so the order stays the same\nphotos = sorted(Path("photos").glob("*.jpg"))\nfor number, photo in enumerate(photos, 1):\n    photo.rename(photo.with_stem(f"coast-{number:03}"))\n```\n\nTry it on a copy first. See the [pathlib guide](https://docs.python.org/3/library/pathlib.html) for more.',
  },
  {
    title: 'Boiler quotes compared',
    question: 'Which of the three boiler quotes is best?',
    reply:
      '**Northside is cheapest** once the call-out fee is counted, and has the longest warranty.\n\n| Company | Total | Warranty |\n|---|---|---|\n| Northside | $1,840 | 5 years |\n| Harbor Heat | $1,965 | 2 years |\n| Warmline | $2,210 | 3 years |',
  },
  {
    title: 'Note to the landlord',
    question: 'Write a short note to my landlord about the dripping kitchen tap',
    reply:
      'Here is a draft:\n\n> Hi Dana, the kitchen tap has been dripping since Monday. Could someone look at it this week? I am home after 4 PM. Thanks, Sam\n\nTell me if you want it firmer.',
  },
  {
    title: 'Packing for a coast weekend',
    question: 'What should I pack for two nights of camping on the coast?',
    reply:
      'Expect wind and damp mornings.\n\n### Sleep\n- Tent with extra stakes\n- Sleeping bag and pad\n\n### Wear\n- **Rain shell** and a warm layer\n- Spare socks\n\n### Cook\n1. Stove and fuel\n2. Two gallons of water each',
  },
  {
    title: 'Train or car to Seattle',
    question: 'Compare the train and driving from Portland to Seattle',
    reply:
      'The train is easier if you are staying downtown.\n\n| | Train | Car |\n|---|---|---|\n| Time | 3 h 25 min | 3 to 4 h |\n| Cost | About $40 | About $30, plus parking |\n| Can work on the way | Yes | No |',
  },
];

export async function loadSampleChats({ chats, device }: Services): Promise<void> {
  const { createUuid } = device.cryptography;
  const existingChats = await firstValueFrom(chats.observeChats(1000));
  for (const { title, question, reasoning, reply } of SAMPLE_CHATS) {
    if (existingChats.some((chat) => chat.title === title)) continue;
    const { id: chatId } = await chats.createChat();
    const runId = createUuid();
    for (const [role, text] of [
      ['user', question],
      ['assistant', reply],
    ] as const) {
      await chats.appendMessage({
        id: createUuid(),
        chatId,
        runId,
        role,
        parts: [
          ...(role === 'assistant' && reasoning
            ? [{ kind: 'reasoning' as const, text: reasoning }]
            : []),
          { kind: 'text', text },
        ],
      });
    }
    await chats.updateChat(chatId, { title });
  }
}
