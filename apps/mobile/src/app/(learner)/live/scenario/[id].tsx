export { ScenarioScreen as default } from '@/features/live/ScenarioScreen';
