#!/bin/sh
# Starts the built server with the settings that limit its memory. Run it from this directory.

# glibc maps large buffers separately, and so returns them to the system when they are freed.
export MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=32768

# V8 otherwise sizes the heap by the machine's memory.
set -- --max-old-space-size=512 --heap-growing-percent=10

# A larger young generation saves CPU time. It fits in 250 MB only on Node 20, without baseline-compiled code.
case $(node --version) in
  v20.*) set -- "$@" --max-semi-space-size=16 --no-sparkplug ;;
  *) set -- "$@" --max-semi-space-size=8 ;;
esac

# V8 otherwise allocates in the old generation what concurrent requests hold while they wait for a query,
# and then needs a full collection to free it.
set -- "$@" --no-allocation-site-pretenuring

# While it marks the old generation, Node 24 grows the young generation instead of collecting it.
# This flag turns that off. Node 26 refuses to start with it.
if node --no-separate-gc-phases --eval '' 2>/dev/null; then
  set -- "$@" --no-separate-gc-phases
fi

exec node "$@" dist/main.js
