export { generateLoop as default } from '@cavalcade/core/routing/loops';
