export { planDirections as default } from '@cavalcade/core/routing/directions';
