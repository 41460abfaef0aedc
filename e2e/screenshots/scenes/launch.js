export default [
  {
    name: 'launch-failed',
    async show({ app, page, seed }) {
      await app.launch(seed.users.newcomer);
      await page.evaluate(() => localStorage.setItem('preferences', '{"uni'));
      await page.reload();
      await page.getByText('Cavalcade couldn’t start').waitFor();
      return async () => {
        await page.evaluate(() => localStorage.removeItem('preferences'));
        await page.getByRole('button', { name: 'Retry' }).click();
        await page.evaluate(() => globalThis.cavalcade.services.ready);
      };
    },
  },
];
