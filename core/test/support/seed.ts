import fc from 'fast-check'

// A fixed seed keeps a failure reproducible; set FC_SEED to explore further.
fc.configureGlobal({ seed: Number(process.env.FC_SEED ?? 2027) })
