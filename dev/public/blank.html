<!doctype html><title>Blank page for test set-up</title>
