export { MethodsScreen as default } from '@/components/analyses/MethodsScreen';
