import { consumeAiPlan } from '@cavalcade/backend/services/entitlements';

function createLoopText({ towns }) {
  return `Miata club run on Sunday. Two hours of twisty roads from ${towns[0].name}, coffee halfway, no dirt`;
}

async function openDescribe({ app, page, seed }, { text, user = seed.users.driver } = {}) {
  await app.launch(user);
  await app.openScreen('DescribeDrive');
  if (text) await page.getByLabel('Your drive', { exact: true }).fill(text);
}

async function submitText(scene, text) {
  await openDescribe(scene, { text, user: await scene.server.createUser() });
  await scene.app.pressControl('Plan my drive');
}

export default [
  { name: 'describe-empty', show: openDescribe },
  {
    name: 'describe-typing',
    show: (scene) => openDescribe(scene, { text: createLoopText(scene.seed) }),
  },
  {
    name: 'describe-planning',
    async show(scene) {
      await scene.app.stallRequests('/directions/describe');
      await submitText(scene, createLoopText(scene.seed));
    },
  },
  {
    name: 'describe-result',
    show: (scene) => submitText(scene, createLoopText(scene.seed)),
  },
  {
    name: 'describe-result-notices',
    show(scene) {
      const [start, destination] = scene.seed.towns;
      return submitText(scene, `${start.name} to ${destination.name} via Atlantis in 5 minutes`);
    },
  },
  {
    name: 'describe-unknown-place',
    show: (scene) =>
      submitText(scene, `An hour of back roads from ${scene.seed.towns[0].name.slice(0, 5)}`),
  },
  {
    name: 'describe-no-signal',
    async show(scene) {
      await scene.app.failRequests('/directions/describe');
      await submitText(scene, createLoopText(scene.seed));
    },
  },
  {
    name: 'describe-too-long',
    show: (scene) => submitText(scene, `${createLoopText(scene.seed)}. `.repeat(6)),
  },
  {
    name: 'describe-quota-used',
    async show(scene) {
      const user = await scene.server.createUser();
      await consumeAiPlan(scene.server.context, user.id);
      await consumeAiPlan(scene.server.context, user.id);
      await openDescribe(scene, { user, text: createLoopText(scene.seed) });
    },
  },
  { name: 'describe-signed-out', show: (scene) => openDescribe(scene, { user: null }) },
];
