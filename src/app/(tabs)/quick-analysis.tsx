export { QuickAnalysisScreen as default } from '@/components/analyses/QuickAnalysisScreen';
