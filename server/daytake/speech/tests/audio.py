"""Generates test audio with FFmpeg."""

import numpy as np

from daytake.common.ffmpeg import run_ffmpeg
from daytake.speech.acoustics import SAMPLE_RATE, SAMPLES_PER_MS


def get_speech_source(text):
    return f"flite=voice=slt:text='{text}'"


def write_audio(path, source, *output_arguments):
    run_ffmpeg(["-f", "lavfi", "-i", source, *output_arguments, str(path)], timeout_sec=30)
    return path


def generate_samples(source):
    arguments = ["-f", "lavfi", "-i", source, "-ar", str(SAMPLE_RATE), "-f", "f32le", "-"]
    return np.frombuffer(run_ffmpeg(arguments, timeout_sec=30), np.float32)


def generate_speech(text):
    return generate_samples(get_speech_source(text))


def generate_noise(duration_ms, amplitude=0.001):
    noise = np.random.default_rng(1).normal(0, amplitude, duration_ms * SAMPLES_PER_MS)
    return noise.astype(np.float32)


def generate_tone(duration_ms, amplitude=0.3, frequency=200):
    times = np.arange(duration_ms * SAMPLES_PER_MS) / SAMPLE_RATE
    return (amplitude * np.sin(2 * np.pi * frequency * times)).astype(np.float32)
