import { bundleForHermes } from './bundleForHermes';

void bundleForHermes(process.argv[2]).then((bundle) => process.stdout.write(bundle));
