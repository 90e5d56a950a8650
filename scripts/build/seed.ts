// Makes the empty database that a first start copies: creating one takes twice the time and memory.
import { writeSeed } from '../../server/src/store/embedded/seed'

await writeSeed()
