from dev.instagram_simulator.tests.fixtures import channel, clock, meta, video_content, video_key

__all__ = ["channel", "clock", "meta", "video_content", "video_key"]
